<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M6,21l6,-7l6,7 M12,14V3 M8,7l4,-4l4,4"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
