{% extends "link_page.html" %} {% block content %}
<h1>This sign-in has expired</h1>
<p>Close this page, then add the account again in Lightstack.</p>
{% endblock %}
