export const attachment = {
  title: "Kaitkan ke paket",
  chooseParcel: "Pilih paketnya",
  noParcels:
    "Lacak paket dan simpan resinya, lalu kaitkan perkiraan ini. Isian kalkulator tidak hilang.",
  invitation: "Punya hitungan sendiri?",
  attachEstimate: "Kaitkan perkiraan",
  noEstimates: "Belum ada perkiraan tersimpan. Buat dulu, lalu pilih “Kaitkan ke paket”.",
  attached: "Perkiraan dikaitkan",
  expectedCost: "Perkiraan tagihan {{amount}} (simulasi)",
  detach: "Lepaskan",
  detachEstimate: "Lepaskan perkiraan ini",
  detached: "Perkiraan dilepas",
};

export const comparison = {
  title: "Perkiraan dan tagihan",
  open: "Lihat sebabnya",
  above: "{{amount}} di atas perkiraan Anda",
  below: "{{amount}} di bawah perkiraan Anda",
  equal: "Sama dengan perkiraan Anda",
  unit: "Rupiah",
  estimateColumn: "Perkiraan",
  assessmentColumn: "Penetapan",
  possibleCause: "Kemungkinan penyebab",
  recordedValue: "Bea Cukai mencatat {{value}}",
  yourInput: "Isian Anda {{value}} termasuk ongkir",
  unavailable: {
    title: "Belum bisa dibandingkan",
    message:
      "Paket ini tidak punya penetapan yang berlaku atau perkiraan terkait. Kembali untuk melihat statusnya.",
  },
  causes: {
    rounding: {
      title: "Sesuai, hanya beda pembulatan",
      detail:
        "Tiba membulatkan tiap pajak ke atas ke ribuan rupiah. Bea Cukai hanya membulatkan bea masuk.",
    },
    exchangeRate: {
      title: "Kursnya mungkin sudah berubah",
      detail: "Angka Anda menghasilkan tagihan ini dengan kurs pada minggu penetapan.",
    },
    insurance: {
      title: "Mungkin ditambah asuransi standar 0,5%",
      detail: "Bea Cukai menambahkannya jika invoice tidak mencantumkan asuransi.",
    },
    currency: {
      title: "{{currency}} mungkin terbaca sebagai USD",
      detail:
        "Angka yang sama dalam dolar AS menghasilkan tagihan ini. Periksa mata uang di invoice dan label.",
    },
    category: {
      title: "Mungkin masuk kategori bertarif {{rate}}",
      detail:
        "Tarif kategori itu menghasilkan tagihan ini. Tanyakan kode HS yang dipakai ke jasa kiriman.",
    },
    value: {
      title: "Mungkin dinilai sekitar {{value}} termasuk ongkir",
      detail:
        "Bea Cukai bisa menetapkan nilai sendiri dan tidak memperhitungkan voucer. Perbedaan kurs mingguan juga berpengaruh.",
    },
    unexplained: {
      title: "Penyebabnya belum jelas",
      detail:
        "Mungkin ada beberapa perbedaan sekaligus. Minta surat penetapan (SPPBMCP) ke jasa kiriman untuk melihat rinciannya.",
    },
  },
};

export const objection = {
  title: "Jika Anda tidak setuju",
  open: {
    title: "Keberatan bisa diajukan sampai {{date}}",
    message: "Batasnya 60 hari sejak penetapan. Jasa kiriman bisa membantu mengajukannya.",
  },
  closed: {
    title: "Batas keberatan berakhir pada {{date}}",
    message: "Anda tetap bisa meminta penjelasan tagihan ke jasa kiriman.",
  },
  messageTitle: "Pesan untuk jasa kiriman",
  share: "Bagikan pesan keberatan",
};

export const paymentCheck = {
  title: "Cek tagihan paket",
  open: "Cek tagihannya",
  introduction: "Ada yang meminta Anda membayar paket? Cocokkan dulu dengan data Bea Cukai.",
  waybillPlaceholder: "Jika Anda diberi nomornya",
  amount: "Jumlah yang diminta",
  method: "Anda diminta membayar lewat apa?",
  methods: {
    billingCode: { title: "Kode billing", detail: "15 digit, masuk ke kas negara" },
    carrierInvoice: {
      title: "Invoice atau aplikasi jasa kiriman",
      detail: "Dari perusahaan pengantarnya",
    },
    personalAccount: {
      title: "Rekening atau dompet digital pribadi",
      detail: "Atas nama perorangan",
    },
  },
  submit: "Cek",
  result: "Hasil pengecekan",
  call: "Telepon Bea Cukai",
  verdicts: {
    doNotPay: {
      title: "Jangan bayar",
      message:
        "Bea Cukai tidak pernah menagih lewat rekening atau dompet digital pribadi, berapa pun jumlahnya. Simpan pesannya dan laporkan.",
    },
    cannotTell: {
      title: "Belum bisa dipastikan",
      message:
        "Tiba tidak mendapat angka pembanding dari Bea Cukai. Tanyakan ke Bea Cukai sebelum membayar.",
    },
    noBill: {
      title: "Belum ada tagihan di Bea Cukai",
      message:
        "Tidak ada penetapan yang perlu dibayar untuk resi ini. Tanyakan ke Bea Cukai sebelum membayar apa pun.",
    },
    aboveAssessment: {
      title: "Lebih besar {{difference}} dari penetapan {{total}}",
      message:
        "Jasa kiriman bisa menambahkan biayanya sendiri. Minta rinciannya lewat saluran resmi mereka.",
    },
    belowAssessment: {
      title: "Lebih kecil {{difference}} dari penetapan {{total}}",
      message:
        "Nominal saja bukan bukti tagihan ini resmi. Konfirmasi rekening tujuan lewat saluran resmi jasa kiriman.",
    },
    equalsAssessment: {
      title: "Sama dengan penetapan {{total}}",
      message:
        "Nominal saja bukan bukti tagihan ini resmi. Konfirmasi rekening tujuan lewat saluran resmi jasa kiriman.",
    },
  },
};
