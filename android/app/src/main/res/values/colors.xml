<resources>
    <color name="brand">#0B5563</color>
    <color name="link">#0B5563</color>
    <color name="surface">#F1F4F6</color>
</resources>
