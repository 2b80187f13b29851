<resources>
    <color name="accent">#FF8800</color>
    <color name="page">#FFFFFF</color>
</resources>
