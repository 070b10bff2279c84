{% extends "page.html" %} {% block content %}
<h1>Sign in to {{ service_name }}</h1>
<p>This is a development simulator, not the real {{ service_name }}. Choose a test login.</p>
<form method="post">
  {% for login in logins %}
  <button name="login" value="{{ login.id }}">{{ login.name }}</button>
  {% endfor %}
  <button name="cancel" value="1">Cancel</button>
</form>
{% endblock %}
