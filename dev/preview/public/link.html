<!doctype html>
<html lang="en">
  <title>Returning to Lightstack</title>
  <script>
    window.opener.postMessage(window.location.href, window.location.origin);
  </script>
</html>
