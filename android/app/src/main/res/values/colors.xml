<resources>
  <color name="app_background">#121010</color>
  <color name="app_primary">#E05E3F</color>
</resources>
