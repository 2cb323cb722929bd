{% extends "layout.html" %}
{% block content %}
<p style="margin: 0 0 12px; font-size: 40px; font-weight: bold; letter-spacing: 8px">{{ code }}</p>
<p style="margin: 0">{{ body }}</p>
{% endblock %}
{% block footer %}{{ footer }}{% endblock %}
