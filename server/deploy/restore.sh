#!/bin/sh
# Usage: restore.sh BACKUP_DIRECTORY FILES
# FILES is the file store as an rclone path. DATABASE_URL must name an empty database.
set -eu
backup_directory=$1
files=$2

pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" \
  "$backup_directory/database.dump"
psql --quiet --command=ANALYZE "$DATABASE_URL"
rclone copy "$backup_directory/files" "$files"
