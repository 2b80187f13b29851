<!-- The menu library finds these by name, so resource shrinking would drop them. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/menu_*" />
