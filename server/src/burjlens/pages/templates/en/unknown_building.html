{% extends "en/layout.html" %}
{% from "components.html" import BUILDING_ICON, render_icon_tile, render_store_links %}
{% block icon %}{{ render_icon_tile(BUILDING_ICON) }}{% endblock %}
{% block title %}We can’t find this building{% endblock %}
{% block content %}
<p>The link may be incomplete, or the building is no longer listed. Search for it by name in the app.</p>
<a class="button" href="burjlens://">Open BurjLens</a>
{{ render_store_links(settings, "Get it on the App Store", "Get it on Google Play") }}
{% endblock %}
