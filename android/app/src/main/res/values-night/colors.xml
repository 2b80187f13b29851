<resources>
    <color name="page">#1D2530</color>
</resources>
