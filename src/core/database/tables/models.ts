/** A model without a row is absent. Its progress is the size of its file. */
export interface ModelAssetRow {
  id: string;
  sha256: string;
  status: 'downloading' | 'paused' | 'ready' | 'corrupt';
  allowsCellular: 0 | 1;
}

export interface ModelTables {
  modelAssets: ModelAssetRow;
}
