{% extends "layout.html" %}
{% from "button.html" import button_style %}
{% block content %}
<p style="margin: 0 0 20px; white-space: pre-line">{{ body }}</p>
<a href="{{ app_url }}" style="{{ button_style }}">{{ app_label }}</a>
{% endblock %}
{% block footer %}{{ footer }} <a href="{{ unsubscribe_url }}" style="color: #6C5B51">{{ unsubscribe_label }}</a>{% endblock %}
