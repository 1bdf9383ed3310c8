.zone-editor .map-frame {
  min-height: max(300px, 100vh - 380px);
}

.zone-editor-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-top: -10px;

  p {
    flex: 1 1 280px;
  }
}
