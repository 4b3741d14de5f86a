<resources>
    <color name="page">#12141F</color>
    <color name="brand">#A78BFA</color>
</resources>
