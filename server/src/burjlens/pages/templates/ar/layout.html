{% extends "base.html" %}
{% block language_link %}<a href="?lang=en" lang="en">English</a>{% endblock %}
{% block footer %}
<nav>
  <a href="/terms?lang=ar">الشروط</a>
  <a href="/privacy?lang=ar">الخصوصية</a>
  <a href="/delete-account?lang=ar">حذف الحساب</a>
</nav>
<p>لا يتبع BurjLens أي سجل عقاري أو جهة تنظيمية أو موقع إعلانات.</p>
{% endblock %}
