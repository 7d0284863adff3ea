<resources>
  <string name="app_name" translatable="false">Ridgecall</string>
  <string name="sos_channel_name" translatable="false">SOS</string>
</resources>
