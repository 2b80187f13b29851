<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M3,6a3,3 0,1 0,6 0a3,3 0,1 0,-6 0M3,18a3,3 0,1 0,6 0a3,3 0,1 0,-6 0M8.1,8.1L20,20M8.1,15.9L20,4"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
