<!doctype html>
<html lang="en">
  <title>Returning to Roomwren</title>
  <!-- The gateway's sheet ends here, inside the app's frame. -->
  <script>
    if (parent === window) location.replace('/booking');
    else parent.postMessage('payment-return', location.origin);
  </script>
</html>
