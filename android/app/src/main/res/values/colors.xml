<resources>
    <color name="page">#F5F7FA</color>
    <color name="brand">#5B21B6</color>
</resources>
