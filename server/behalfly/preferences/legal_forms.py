"""Legal forms of companies that cleanco does not list."""

EXTRA_SUFFIXES = (
    "aktiengesellschaft",
    "berhad",
    "dac",
    "de cv",
    "fz llc",
    "fze",
    "fzco",
    "ggmbh",
    "haftungsbeschränkt",
    "jsc",
    "limited liability company",
    "limited liability partnership",
    "limited partnership",
    "ltée",
    "na",
    "pbc",
    "pjsc",
    "pty",
    "publ",
    "public limited company",
    "pvt",
    "ug",
)

PREFIXES = frozenset({"ab", "jsc", "oy", "pjsc", "pt", "uab", "ао", "зао", "оао", "ооо", "пао"})

# Chinese, Japanese and Korean forms are written without a separating space.
UNSPACED_FORMS = (
    "股份有限公司",
    "有限责任公司",
    "有限公司",
    "株式会社",
    "有限会社",
    "合同会社",
    "(株)",
    "주식회사",
    "(주)",
)
