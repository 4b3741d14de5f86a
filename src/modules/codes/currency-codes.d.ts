declare module 'currency-codes/data' {
  const currencies: { code: string; number: string }[];
  export default currencies;
}
