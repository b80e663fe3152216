{% extends "ar/layout.html" %}
{% from "components.html" import render_code_form %}
{% block language_link %}{% endblock %}
{% block title %}أكّد باستخدام الرمز{% endblock %}
{% block content %}
<p>أرسلنا رمزًا من 6 أرقام إلى <strong dir="ltr">{{ email }}</strong>، وهو صالح لمدة 10 دقائق. لا يمكن التراجع عن الحذف.</p>
{% set errors = {
  "invalid_code": "الرمز غير صحيح أو انتهت صلاحيته.",
  "too_many_attempts": "محاولات كثيرة. اطلب رمزًا جديدًا.",
  "rate_limited": "محاولات كثيرة. حاول مرة أخرى بعد ساعة.",
} %}
{{ render_code_form(language, email, "الرمز", errors.get(error), "احذف حسابي") }}
<a class="button secondary" href="/delete-account?lang=ar">طلب رمز جديد</a>
{% endblock %}
