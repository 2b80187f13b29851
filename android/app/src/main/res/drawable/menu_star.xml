<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M12,3l2.7,6l6.3,0.7l-4.7,4.4l1.3,6.4L12,17.3l-5.6,3.2l1.3,-6.4L3,9.7L9.3,9z"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
