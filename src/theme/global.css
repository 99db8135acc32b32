@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, Tailwind's base styles override placeholderTextColor with a low-contrast grey. */
input::placeholder,
textarea::placeholder {
  color: var(--muted);
}
