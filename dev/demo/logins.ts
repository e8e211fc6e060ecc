export const DEMO_PASSWORD = "crewmark-demo";

export const DEMO_USERS = {
  admin: { role: "admin", name: "Alex Kim", email: "alex@northgate.example" },
  supervisor: { role: "supervisor", name: "Dana Reyes", email: "dana@northgate.example" },
  employee: { role: "employee", name: "Sam Okafor", email: "sam@northgate.example" },
  secondEmployee: { role: "employee", name: "Lee Tran", email: "lee@northgate.example" },
  client: { role: "client", name: "Priya Shah", email: "priya@meridian.example" },
  vendor: { role: "vendor", name: "Tom Berg", email: "tom@apex.example" },
} as const;
