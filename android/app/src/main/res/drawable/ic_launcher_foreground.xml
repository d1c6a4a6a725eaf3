<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M34,39a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M49,39a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M64,39a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M34,54a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M49,54a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M64,54a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M34,69a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z
      M49,69a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
  <path
    android:fillColor="@color/logo_accent"
    android:pathData="M64,69a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
</vector>
