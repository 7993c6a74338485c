import psycopg


def read_all_records(database_url):
    """Return each table's rows as text, by table name."""
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            table: list(connection.execute(f"SELECT entry::text FROM {table} AS entry ORDER BY 1"))
            for (table,) in tables.fetchall()
        }
