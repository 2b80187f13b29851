<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M8,4v16 M4,16l4,4l4,-4 M16,20V4 M12,8l4,-4l4,4"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
