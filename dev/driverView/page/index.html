<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Driver’s view · SimRegia stand-in</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/hazards.css" />
    <script type="module" src="/main"></script>
  </head>
  <body>
    <header>
      <img src="/icon.svg" alt="" width="32" height="32" />
      <h1>Sim<em>Regia</em> <small>stand-in simulator</small></h1>
      <p id="status" role="status"></p>
    </header>
    <main>
      <div id="windscreen">
        <canvas role="img" aria-label="The road ahead"></canvas>
        <div id="crossing"></div>
        <div id="phone"></div>
      </div>
      <div id="dashboard">
        <p><strong id="clock" role="timer"></strong> <span id="duration"></span></p>
        <ul aria-label="Warning lights">
          <li data-light="water_temp" class="red"><i aria-hidden="true">&#xf03c8;</i>Water</li>
          <li data-light="brakes" class="red"><i aria-hidden="true">&#xf0c48;</i>Brakes</li>
          <li data-light="motor"><i aria-hidden="true">&#xf01fa;</i>Motor</li>
          <li data-light="drums"><i aria-hidden="true">&#xf190c;</i>Drums</li>
          <li data-light="tyres"><i aria-hidden="true">&#xf0c4d;</i>Tyres</li>
        </ul>
        <p id="lesson"><b id="scenario"></b><br /><span id="setup"></span></p>
      </div>
    </main>
    <aside>
      <h2>Make trouble</h2>
      <div id="buttons">
        <button name="busy"><b>Busy</b> Refuses the app</button>
        <button name="delay"><b>Delay</b> Answers 3 s late</button>
        <button name="drop"><b>Drop</b> Keeps the link down</button>
        <button name="silence"><b>Silence</b> Sends nothing</button>
        <button name="restart"><b>Restart</b> Forgets the lesson</button>
      </div>
      <h2 id="received">Messages received</h2>
      <ol id="messages" aria-labelledby="received" tabindex="0"></ol>
    </aside>
  </body>
</html>
