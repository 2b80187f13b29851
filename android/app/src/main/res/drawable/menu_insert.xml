<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M4,6h16 M4,12h8 M4,18h8 M18,12v6 M15,15h6"
        android:strokeColor="#000000" android:strokeWidth="1.75"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
