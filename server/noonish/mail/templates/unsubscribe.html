{% extends "layout.html" %}
{% from "button.html" import button_style %}
{% block content %}
<p style="margin: 0 0 20px">{{ body }}</p>
{% if has_form %}
<form method="post"><button style="{{ button_style }}">{{ unsubscribe_label }}</button></form>
{% else %}
<a href="/app/profile" style="{{ button_style }}">{{ app_label }}</a>
{% endif %}
{% endblock %}
