<h2>التواصل</h2>
{% if settings.operator_email %}
<p>راسل {{ settings.operator_name }} على <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>.</p>
{% else %}
<p>يمكنك التواصل مع {{ settings.operator_name }} عبر رابط الدعم في صفحة التطبيق بالمتجر.</p>
{% endif %}
