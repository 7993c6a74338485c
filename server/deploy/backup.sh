#!/bin/sh
# Usage: backup.sh FILES BACKUP_DIRECTORY
# FILES is the file store as an rclone path: a directory, or REMOTE:BUCKET. Reads DATABASE_URL.
set -eu
umask 077
files=$1
backup_directory=$2

mkdir "$backup_directory" "$backup_directory/files"
# A file is stored before a record refers to it, so this order misses no file of a dumped record.
# The realtime tables hold transaction ids, which are meaningless on another PostgreSQL server.
pg_dump --format=custom --exclude-table-data='realtime_*' \
  --file="$backup_directory/database.dump" "$DATABASE_URL"
rclone copy "$files" "$backup_directory/files"
