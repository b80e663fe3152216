{% extends "ar/layout.html" %}
{% from "components.html" import BUILDING_ICON, render_icon_tile, render_store_links %}
{% block icon %}{{ render_icon_tile(BUILDING_ICON) }}{% endblock %}
{% block title %}لم نعثر على هذا المبنى{% endblock %}
{% block content %}
<p>قد يكون الرابط ناقصًا، أو لم يعد المبنى مدرجًا. ابحث عنه بالاسم في التطبيق.</p>
<a class="button" href="burjlens://">فتح BurjLens</a>
{{ render_store_links(settings, "التنزيل من App Store", "التنزيل من Google Play") }}
{% endblock %}
