<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M12,4v16 M6,14l6,6l6,-6"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
