{% extends "ar/layout.html" %}
{% from "components.html" import CHECK_ICON, render_icon_tile %}
{% block language_link %}{% endblock %}
{% block icon %}{{ render_icon_tile(CHECK_ICON) }}{% endblock %}
{% block title %}{{ "تم حذف حسابك" if is_deleted else "لا يوجد ما يُحذف" }}{% endblock %}
{% block content %}
{% if is_deleted %}
<p>حذفنا حساب <strong dir="ltr">{{ email }}</strong> وقائمة المفضلة الخاصة به. يظل التطبيق يعمل من دون حساب.</p>
{% else %}
<p>لا يوجد حساب في BurjLens يستخدم <strong dir="ltr">{{ email }}</strong>.</p>
{% endif %}
{% include "ar/subscription_notice.html" %}
{% endblock %}
