// The bundler turns an asset into its number in the asset registry.
export default 1;
