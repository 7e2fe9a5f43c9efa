/** The shape of a Russian namespace: every English key, plus the `_few` and `_many` plural forms. */
export type RussianMessages<English> = {
  [Key in keyof English]: English[Key] extends string ? string : RussianMessages<English[Key]>;
} & {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_few` | `${Base}_many` : never
  ]: string;
};
