<!-- The launch screen up to API 30. The size matches the system's splash screen of API 31. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/app_background" />
  <item
    android:width="288dp"
    android:height="288dp"
    android:drawable="@drawable/ic_launcher_foreground"
    android:gravity="center" />
</layer-list>
