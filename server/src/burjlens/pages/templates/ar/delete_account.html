{% extends "ar/layout.html" %}
{% from "components.html" import render_email_form %}
{% block title %}حذف حسابك في BurjLens{% endblock %}
{% block content %}
<p>يحذف هذا الإجراء حسابك وقائمة المفضلة المتزامنة نهائيًا، ويسجّل خروجك من كل الأجهزة. يمكنك أيضًا حذف الحساب من صفحة «حسابي» في التطبيق.</p>
{% include "ar/subscription_notice.html" %}
{% set errors = {
  "invalid_email": "أدخل بريدًا إلكترونيًا صحيحًا، مثل name@example.com.",
  "rate_limited": "طُلبت رموز كثيرة. حاول مرة أخرى بعد ساعة.",
} %}
{{ render_email_form(language, email, "البريد الإلكتروني للحساب", errors.get(error), "أرسل لي رمزًا") }}
<p>إن سجّلت الدخول عبر Apple وأخفيت بريدك، فاستخدم العنوان البديل الظاهر في صفحة «حسابي» في التطبيق.</p>
{% endblock %}
