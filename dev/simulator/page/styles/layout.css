.page {
  display: grid;
  align-items: start;
  gap: 20px;
  padding: 16px;

  > header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    gap: 12px;

    div {
      margin-right: auto;
    }
  }

  > aside {
    display: grid;
    gap: 20px;
  }

  @media (width >= 800px) {
    grid-template-columns: 300px 1fr;
    padding: 24px;

    > aside {
      position: sticky;
      top: 24px;
    }
  }
}

.panel {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);

  h2 {
    margin-bottom: 8px;
  }

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
  }

  form button {
    grid-column: 1 / -1;
  }
}

.networks li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;

  div {
    flex: 1;
  }
}

.boards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 340px), 1fr));
  gap: 20px;
}
