<!doctype html>
<html lang="{{ locale }}">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ heading }}</title>
</head>
<body style="margin: 0; padding: 32px 16px; background: #FAF5EE; color: #2B1C16; font: 16px/1.4 Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; overflow-wrap: break-word">
        <p style="margin: 0 0 16px; color: #B8320F; font-size: 20px; font-weight: bold">Noonish</p>
        <div style="padding: 24px; border: 1px solid #EBE2D6; border-radius: 20px; background: #FFFFFF">
            <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.25">{{ heading }}</h1>
            {% block content %}{% endblock %}
        </div>
        <p style="color: #6C5B51; font-size: 14px">{% block footer %}{% endblock %}</p>
    </div>
</body>
</html>
