<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M4,20l1,-5L16,4l4,4L9,19z M13.5,6.5l4,4"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
