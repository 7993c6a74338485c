"""Invented rows in the formats that job trackers export."""

import csv
import io
from datetime import date

from openpyxl import Workbook

from behalfly.spreadsheets.parsing.files import parse_file
from behalfly.spreadsheets.schemas import ImportOptions

LINKEDIN_CSV = (
    "Application Date,Contact Email,Contact Phone Number,Company Name,Job Title,Job Url,"
    "Resume Name,Question And Answers\n"
    '"2/23/26, 9:41 AM",ada@example.com,555-0100,Alder Clinics,Data Analyst,'
    "http://www.linkedin.com/jobs/view/3900000011,cv.pdf,Notice period:4 weeks\n"
    '"3/4/26, 11:58 PM",ada@example.com,,"Birch & Vale, Inc.",Analytics Lead,'
    "http://www.linkedin.com/jobs/view/3900000012,cv.pdf,\n"
    '"3/6/26, 8:15 AM",ada@example.com,,,,http://www.linkedin.com/jobs/view/3900000013,cv.pdf,\n'
)

SIMPLIFY_CSV = (
    "Job Title,Company Name,Location,Job URL,Applied Date,Status,Status Date,Archived,"
    "Date Archived,Notes,job_type\n"
    '"Analyst, Risk",Cobalt Bank,"Denver, CO, USA",https://job-boards.greenhouse.io/cobalt/jobs/61,'
    "2026-01-28,APPLIED,2026-01-28,No,N/A,,Full-time\n"
    "BI Developer,Dunmore,Remote,N/A,N/A,SAVED,2026-01-22,No,N/A,Ask Sam,Full-time\n"
    "Data Engineer,Elm Robotics,Remote,N/A,2026-01-20,SCREENING,2026-01-29,No,N/A,,Contract\n"
)

HOME_MADE_ROWS = [
    ["Ada's applications", "", "", "", "", ""],
    ["", "", "", "", "", ""],
    ["COMPANY ", "Position", "Link", "Date applied", "Status", "Notes"],
    ["Köhler & Brüder", "Data Analyst", "jobs.example.com/41", "03/02/2026", "No response", ""],
    ["Société Léon", "BI Lead", "REQ-7710", "17/02/2026", "interview scheduled", "Panel;\nslides"],
    ["", "", "", "", "", ""],
    ["Dunmore", "BI Developer", "", "5 Mar 2026", "Position closed", ""],
]


def build_csv(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(**rows_by_sheet):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_content(content, **options):
    encoded = content.encode() if isinstance(content, str) else content
    return parse_file(encoded, ImportOptions(**options), max_date=date(2026, 12, 31))


def parse_applications(content, **options):
    return [row.application for row in parse_content(content, **options).rows]
