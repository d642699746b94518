declare const assetId: number;
export default assetId;
