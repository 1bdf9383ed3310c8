.sign-in {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 24px;
}

.sign-in-panel {
  --control-height: 52px;
  --control-radius: 16px;
  display: flex;
  width: min(960px, 100%);
  overflow: hidden;
  border-radius: 32px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--border),
    var(--overlay-shadow);

  > * {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
    padding: 48px;
  }

  form {
    justify-content: center;
    gap: 20px;
  }
}

.sign-in-cover {
  gap: 36px;
  background: var(--sidebar);

  @media (width < 800px) {
    display: none;
  }
}

.sign-in-tagline {
  max-width: 16ch;
  color: white;
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
