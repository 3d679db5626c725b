#windscreen {
  position: relative;
  overflow: hidden;
  container-type: inline-size;
  canvas {
    display: block;
    width: 100%;
  }
}

/* The higher the intensity, the nearer and the faster the crossing. */
#crossing div {
  position: absolute;
  bottom: calc(37% - var(--intensity) * 5%);
  left: 0;
  animation: cross calc(6.5s - var(--intensity) * 0.7s) linear both;
  i {
    display: block;
    animation: hop 0.3s ease-out infinite alternate;
  }
  &.animal i {
    --hop: -8%;
    color: #c98a4b;
    font-size: calc(7cqw + var(--intensity) * 2.5cqw);
    text-shadow: 0 0.3cqw 0.5cqw #000a;
  }
  &.ball {
    animation-direction: reverse;
  }
  &.ball i {
    --hop: -70%;
    background: radial-gradient(closest-side, #fff 80%, transparent 81%);
    color: #dc2626;
    font-size: calc(3cqw + var(--intensity) * 1.2cqw);
    animation:
      hop 0.35s ease-out infinite alternate,
      roll 1s linear infinite;
  }
}

#phone {
  position: absolute;
  top: 2cqw;
  right: 2cqw;
  display: grid;
  gap: 1cqw;
  div {
    display: flex;
    align-items: center;
    gap: 0.7em;
    padding: 0.7em 1.2em 0.7em 0.7em;
    border-radius: 1em;
    background: #121722ee;
    box-shadow: 0 4px 24px #0008;
    color: var(--text);
    font-size: max(13px, 1.6cqw + var(--intensity) * 0.2cqw);
    font-weight: 700;
    animation: appear calc(3s + var(--intensity) * 1s) both;
  }
  i {
    padding: 0.35em;
    border-radius: 50%;
    background: var(--hazard);
    color: var(--ground);
    font-size: 1.4em;
  }
  .phone_call i {
    animation: ring 0.12s linear infinite alternate;
  }
}

@keyframes cross {
  from {
    translate: -100%;
  }
  to {
    translate: 100cqw;
  }
}
@keyframes hop {
  to {
    translate: 0 var(--hop);
  }
}
@keyframes roll {
  to {
    rotate: -1turn;
  }
}
@keyframes ring {
  to {
    rotate: 18deg;
  }
}
@keyframes appear {
  0%,
  100% {
    opacity: 0;
  }
  3%,
  94% {
    opacity: 1;
  }
}

@media (prefers-reduced-motion) {
  #crossing div {
    left: 45%;
    animation-name: appear;
  }
  #windscreen :is(#crossing, #phone) i {
    animation: none;
  }
}
