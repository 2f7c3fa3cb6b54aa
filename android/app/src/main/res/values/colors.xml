<resources>
    <color name="background">#F6F3EE</color>
    <color name="primary">#C2410C</color>
    <color name="icon_background">#C2410C</color>
</resources>
