/** One entry of licenses.json, which `npm run generate-licenses` writes. */
export type PackageLicense = {
  name: string;
  /** An SPDX expression. */
  license: string;
  text: string;
};
