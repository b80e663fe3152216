{% extends "ar/layout.html" %}
{% from "components.html" import BUILDING_ICON, render_icon_tile, render_store_links %}
{% block icon %}{{ render_icon_tile(BUILDING_ICON) }}{% endblock %}
{% block title %}{{ building.name_ar or building.name or "مبنى سكني" }}{% endblock %}
{% block content %}
<p><strong>{{ area.name_ar or area.name }}</strong></p>
<p>اطّلع في تطبيق BurjLens على تقديرات الإيجار السنوي وسعر الشراء والعائد الإيجاري لهذا المبنى.</p>
<a class="button" href="burjlens://b/{{ building.id | urlencode }}">فتح في BurjLens</a>
{{ render_store_links(settings, "التنزيل من App Store", "التنزيل من Google Play") }}
{% endblock %}
