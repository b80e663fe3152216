{% extends "en/layout.html" %}
{% from "components.html" import BUILDING_ICON, render_icon_tile, render_store_links %}
{% block icon %}{{ render_icon_tile(BUILDING_ICON) }}{% endblock %}
{% block title %}{{ building.name or "Apartment building" }}{% endblock %}
{% block content %}
<p><strong>{{ area.name }}</strong></p>
<p>See this building’s estimated yearly rent, buy price and rental yield in the BurjLens app.</p>
<a class="button" href="burjlens://b/{{ building.id | urlencode }}">Open in BurjLens</a>
{{ render_store_links(settings, "Get it on the App Store", "Get it on Google Play") }}
{% endblock %}
