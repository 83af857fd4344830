<resources>
    <color name="link">#7FD1DE</color>
    <color name="surface">#0E171B</color>
</resources>
