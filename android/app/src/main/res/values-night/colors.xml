<resources>
    <color name="background">#161412</color>
    <color name="primary">#FF8A4C</color>
</resources>
