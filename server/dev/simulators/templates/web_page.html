{% extends "page.html" %} {% block content %}
<h1>{{ title }}</h1>
<p>This stands in for a page on the {{ service_name }} website.</p>
{% endblock %}
