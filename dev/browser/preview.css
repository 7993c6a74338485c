/* Makes react-native-web's fields and switches look like a phone's. */

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 14px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 24px !important;
  height: 24px !important;
  margin: 2px !important;
  left: 0 !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 20px !important;
}
