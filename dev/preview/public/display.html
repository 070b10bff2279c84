<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>External display</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: black;
        color: white;
        font-family: system-ui, sans-serif;
      }
      img {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
        background: black;
        object-fit: contain;
      }
    </style>
  </head>
  <body>
    <p>This window stands in for a TV. Start a slideshow in the preview.</p>
    <main></main>
    <script type="module">
      const CROSS_FADE_DURATION_MS = 600;
      const channel = new BroadcastChannel('external-display');
      const stage = document.querySelector('main');

      async function showImage(uri) {
        const previousImages = [...stage.children];
        const image = Object.assign(new Image(), { src: uri, alt: 'Slideshow photo' });
        stage.append(image);
        await image.animate({ opacity: [0, 1] }, CROSS_FADE_DURATION_MS).finished;
        previousImages.forEach((previousImage) => previousImage.remove());
      }

      channel.onmessage = ({ data }) => {
        if (data.type === 'start') channel.postMessage({ isConnected: true });
        if (data.type === 'image') showImage(data.uri);
        if (data.type === 'stop') stage.replaceChildren();
      };
      addEventListener('pagehide', () => channel.postMessage({ isConnected: false }));
      channel.postMessage({ isConnected: true });
    </script>
  </body>
</html>
