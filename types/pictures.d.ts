declare module '*.png' {
  const picture: import('react-native').ImageRequireSource;
  export default picture;
}
