<resources>
  <string name="app_name" translatable="false">Ridgecall</string>
  <!-- expo-sharing reports a shared file as a URL with this scheme. -->
  <string name="share_into_scheme" translatable="false">ridgecall</string>
</resources>
