{% extends "link_page.html" %} {% block content %}
<h1>Choose an account</h1>
<p>This sign-in has more than one account. You can add the others afterwards.</p>
{% for name, url in options %}
<a class="option" href="{{ url }}">{{ name }}</a>
{% endfor %}
<a href="{{ cancel_url }}">Cancel</a>
{% endblock %}
